/** For a heading: French writes its days and months in lower case. */
export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
