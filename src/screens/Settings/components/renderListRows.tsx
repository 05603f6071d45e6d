import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../../components/controls/ListRow';

export interface SettingsRow extends ListRowProps {
  isHidden?: boolean;
}

/** Returns the rows that are not hidden, as children for a `RowGroup`. */
export function renderListRows(rows: SettingsRow[]): ReactElement[] {
  return rows.flatMap(({ isHidden, ...row }) =>
    isHidden ? [] : <ListRow key={row.label} {...row} />,
  );
}
