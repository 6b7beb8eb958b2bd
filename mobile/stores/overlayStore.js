import { Keyboard } from 'react-native';
import { create } from 'zustand';

/**
 * What OverlayHost shows above the screens: one sheet, one dialog and one snackbar.
 * A sheet or dialog is stored as an element, so it outlives the list row that opened it and no
 * refetch changes its props. Each one gets a new `key`, so it starts with fresh state.
 */
export const useOverlayStore = create(() => ({
  sheet: null,
  isSheetClosing: false,
  dialog: null,
  snackbar: null,
  isTabBarVisible: false,
}));

let nextKey = 0;

export function openSheet(element) {
  Keyboard.dismiss();
  useOverlayStore.setState({
    sheet: { element, key: nextKey++ },
    isSheetClosing: false,
    snackbar: null,
  });
}

/** Starts the closing animation, at whose end BottomSheet calls removeSheet. */
export function closeSheet() {
  Keyboard.dismiss();
  useOverlayStore.setState({ isSheetClosing: true });
}

export function removeSheet() {
  useOverlayStore.setState({ sheet: null });
}

export function openDialog(element) {
  Keyboard.dismiss();
  useOverlayStore.setState({ dialog: { element, key: nextKey++ }, snackbar: null });
}

export function closeDialog() {
  useOverlayStore.setState({ dialog: null });
}

export function removeSheetAndDialog() {
  useOverlayStore.setState({ sheet: null, dialog: null });
}

export function showSnackbar(message) {
  useOverlayStore.setState({ snackbar: { message, key: nextKey++ } });
}

/** The snackbar floats above the tab bar while that is visible. */
export function setTabBarVisible(isTabBarVisible) {
  useOverlayStore.setState({ isTabBarVisible });
}

export function hideSnackbar() {
  useOverlayStore.setState({ snackbar: null });
}
