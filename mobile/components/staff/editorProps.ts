import type { Endpoint, ResponseOf } from '@belfry/core/api/endpoint';
import type { ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { FormOf } from '@/hooks/useApiForm';
import type { RowProps } from '../Row';

/** What `staffResource` in core declares. */
export type Resource = Record<'list' | 'find' | 'update' | 'remove', Endpoint> & {
  create: Endpoint & { body: z.ZodType<unknown, FieldValues> };
};

export type ItemIn<R extends Resource> = ResponseOf<R['find']> & { id: string };
export type ValuesIn<R extends Resource> = DefaultValues<z.input<R['create']['body']>>;

export interface EditorProps<R extends Resource> {
  resource: R;
  /** The path's own parameters, such as an engine's `feature`. */
  scope?: Record<string, string>;
  /** Where the editor sits below /staff/<section>, when a section has several. */
  at?: readonly string[];
  /** The console page that this one is opened from, which Back then leads to at a desk too. */
  back?: string;
  texts: {
    /** The title of the form for a new item. */
    add: string;
    empty: string;
    emptyHint: string;
    /** What else deleting does. */
    deleteWarning?: string;
  };
  row(item: ItemIn<R>): Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'trailing'>;
  blank: ValuesIn<R>;
  /** By default, the item itself fills the form. */
  toValues?(item: ItemIn<R>): ValuesIn<R>;
  /** `item` is undefined for a new one. */
  fields(form: FormOf<R['create']['body']>, item: ItemIn<R> | undefined): ReactNode;
  sectionOf?(item: ItemIn<R>): string;
  /** Above the list: tabs, Import and Export. */
  toolbar?: ReactNode;
  searchable?: boolean;
}

export const NEW_ITEM = 'new';

export const draftKeyOf = ({ resource, scope }: { resource: Resource; scope?: object }, id: string): string =>
  JSON.stringify([resource.find.path, scope, id]);
