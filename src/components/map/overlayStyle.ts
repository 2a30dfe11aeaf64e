import { StyleSheet } from 'react-native';

/** For a container above the map: its children take touches, and the gaps between them pass them on. */
export const OVERLAY_STYLE = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } }).overlay;
