/** The taps that lead from a fresh start on the sample inventory to a screen. */
import { act } from '@testing-library/react-native';
import { createFakeTag } from '../fakes/fakeNfc';
import type { RenderedApp } from './renderApp';
import { openTab, tap } from './userActions';

export async function openCatalog(
  segment: 'Filaments' | 'Manufacturers' | 'Locations',
): Promise<void> {
  await openTab('Catalog');
  await tap(segment, 'radio');
}

export async function openFilament(): Promise<void> {
  await openCatalog('Filaments');
  await tap(/^Amber Glass,/);
}

export async function openVendor(): Promise<void> {
  await openCatalog('Manufacturers');
  await tap(/^Eryone,/);
}

export async function openLocation(): Promise<void> {
  await openCatalog('Locations');
  await tap(/^Dry box,/);
}

export async function readUnknownTag({ nfc }: RenderedApp): Promise<void> {
  await openTab('Scan');
  act(() => nfc.presentTag(createFakeTag({ uid: '04FFEEDDCCBBAA' })));
  await tap('Read NFC');
}
