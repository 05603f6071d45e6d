/**
 * Spoolman keeps locations without spools in two settings. The old web client uses `locations`.
 * The new one uses `dashboard_groups.location`, and `locations` while that array is absent.
 */
import { z } from 'zod';

import type { HttpClient } from '../httpClient';
import { getSetting, setSetting } from './settings';

const namesSchema = z.array(z.string());
const dashboardGroupsSchema = z.looseObject({ location: namesSchema });

export interface LocationSetting {
  names: string[];
  saveNames(names: string[]): Promise<void>;
}

/** Resolves with the settings that this server has: none on FilaMan and Spoolman before 0.21. */
export async function fetchLocationSettings(client: HttpClient): Promise<LocationSetting[]> {
  const [locations, groups] = await Promise.all([
    getSetting(client, 'locations', namesSchema),
    getSetting(client, 'dashboard_groups', dashboardGroupsSchema),
  ]);
  const settings: LocationSetting[] = [];
  if (locations) {
    settings.push({
      names: locations,
      saveNames: (names) => setSetting(client, 'locations', names),
    });
  }
  if (groups) {
    settings.push({
      names: groups.location,
      saveNames: (names) => setSetting(client, 'dashboard_groups', { ...groups, location: names }),
    });
  }
  return settings;
}

/** Applies `editNames` to a fresh copy of each setting. Resolves with `false` if there is none. */
export async function updateLocationSettings(
  client: HttpClient,
  editNames: (names: string[]) => string[],
): Promise<boolean> {
  const settings = await fetchLocationSettings(client);
  for (const { names, saveNames } of settings) {
    const editedNames = [...new Set(editNames(names))];
    if (JSON.stringify(editedNames) !== JSON.stringify(names)) await saveNames(editedNames);
  }
  return settings.length > 0;
}
