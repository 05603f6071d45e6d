import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SpoolFilter } from '../domain/spoolFilter';
import type { TagContent } from '../domain/tagContent';

export type TabParams = {
  Dashboard: undefined;
  /** `filter` replaces the current filters and clears the search. */
  Spools: { filter?: Partial<SpoolFilter> } | undefined;
  Catalog: undefined;
  Scan: undefined;
  Settings: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  ServerSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Paywall: undefined;

  SpoolDetail: { spoolId: number };
  FilamentDetail: { filamentId: number };
  VendorDetail: { vendorId: number };
  LocationDetail: { name: string };

  /**
   * Edits `spoolId`, or adds a spool with `filamentId` and `location` prefilled. A nested filament
   * form returns its record in `createdFilamentId`.
   */
  SpoolForm:
    | { spoolId?: number; filamentId?: number; location?: string; createdFilamentId?: number }
    | undefined;
  /**
   * Edits `filamentId`, or adds a filament: a copy of `templateId`, or one of `vendorId`. With
   * `isNested` it returns to the spool form. A nested manufacturer form sets `createdVendorId`.
   */
  FilamentForm:
    | {
        filamentId?: number;
        templateId?: number;
        vendorId?: number;
        isNested?: boolean;
        createdVendorId?: number;
      }
    | undefined;
  /** Edits `vendorId`, or adds a manufacturer. With `isNested` it returns to the filament form. */
  VendorForm: { vendorId?: number; name?: string; isNested?: boolean } | undefined;

  WriteTag: { spoolId: number };
  /** A tag whose UID is held by no spool, or by the several spools in `matchingIds`. */
  ScannedTag: { uid: string; content: TagContent; matchingIds: number[] };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()` by declaration merging
    interface RootParamList extends StackParams {}
  }
}
