/** What a user does in a screen test. Controls are found by role and accessible name. */
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform, StyleSheet, type Role } from 'react-native';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

/** The tab navigator updates once more 32 ms after it mounts or switches. */
const TAB_TRANSITION_MS = 50;
const SPOOL_ROW_NAME = /Spool #(\d+),/;

/** Of several matches the last is the one on top: sheets and toasts come later in the tree. */
export async function findControl(name: Name, role: Role = 'button'): Promise<Element> {
  return (await screen.findAllByRole(role, { name })).at(-1) as Element;
}

export async function tap(name: Name, role: Role = 'button'): Promise<void> {
  const control = await findControl(name, role);
  await act(async () => fireEvent.press(control));
}

export async function typeInto(label: Name, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function waitForTabTransition(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
}

/** The bar is not one accessible element, so a query by role cannot find it. */
function getTabBar(): Element {
  return screen.UNSAFE_getByProps({
    accessibilityRole: Platform.OS === 'ios' ? 'tabbar' : 'tablist',
  });
}

export async function openTab(name: string): Promise<void> {
  const tab = await waitFor(() => within(getTabBar()).getByLabelText(name));
  await act(async () => fireEvent.press(tab));
  await waitForTabTransition();
}

/** Opens a spool's detail by searching the spool list for its id. */
export async function openSpool(id: number): Promise<void> {
  await openTab('Spools');
  await typeInto('Search spools', `#${id}`);
  await tap(new RegExp(`Spool #${id},`));
}

/** The host elements with `handlerName`, such as `onRequestClose`, in tree order. */
function findByHandler(handlerName: string): Element[] {
  return screen.UNSAFE_root.findAll(
    (node: Element) => typeof node.type === 'string' && node.props[handlerName] !== undefined,
  );
}

/** The back gesture or Android's back button: closes the open sheet, or else the top screen. */
export async function goBack(): Promise<void> {
  const sheet = findByHandler('onRequestClose').at(-1);
  const stackScreen = findByHandler('onHeaderBackButtonClicked').at(-1);
  await act(async () => {
    if (sheet) sheet.props.onRequestClose();
    else stackScreen?.props.onHeaderBackButtonClicked();
  });
}

export async function pullToRefresh(): Promise<void> {
  const list = findByHandler('refreshControl').at(-1);
  await act(async () => void list?.props.refreshControl.props.onRefresh());
}

/** The ids of the spool rows on screen, from top to bottom. */
export function listSpoolIds(): number[] {
  const getOffset = (element: Element | null): number =>
    element ? (StyleSheet.flatten(element.props.style)?.top ?? getOffset(element.parent)) : 0;
  // FlashList recycles rows, so their position gives the order and the tree does not.
  return screen
    .queryAllByRole('button', { name: SPOOL_ROW_NAME })
    .sort((first, second) => getOffset(first) - getOffset(second))
    .map((row) => Number(SPOOL_ROW_NAME.exec(row.props.accessibilityLabel)?.[1]));
}
