/** What a user does in the spool, filament and manufacturer forms. */
import { screen } from '@testing-library/react-native';
import type { RenderedApp } from './renderApp';
import { tap } from './userActions';

export function getInputText(label: string): string {
  return screen.getByLabelText(label).props.value;
}

/** The messages under the invalid fields that are on screen. */
export function listFieldErrors(): string[] {
  return screen.queryAllByRole('alert').map((alert) => alert.props.children);
}

export function openMoreSection(): Promise<void> {
  return tap(/^More, /);
}

export async function selectFilament(name: string): Promise<void> {
  await tap(/^Filament, /);
  await tap(new RegExp(`^${name}, `), 'radio');
}

export async function submitForm(app: RenderedApp, buttonName = 'Save'): Promise<void> {
  await tap(buttonName);
  await app.waitUntilIdle();
}

/** The bodies of the requests other than GET, in order. */
export function listWriteBodies({ server }: RenderedApp): unknown[] {
  return server.requests.filter(({ method }) => method !== 'GET').map(({ body }) => body);
}
