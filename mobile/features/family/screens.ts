export { BookingsTab } from './BookingsTab';
export { ChildrenTab } from './ChildrenTab';
export { FamilyTabs } from './FamilyTabs';
export { FirstTab } from './FirstTab';
export { InvoiceScreen } from './invoice/InvoiceScreen';
export { InvoicesTab } from './InvoicesTab';
export { MyInvoicesScreen } from './MyInvoicesScreen';
