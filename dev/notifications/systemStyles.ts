import { StyleSheet } from 'react-native';

/** The fake system UI uses the platform's font and neutral colours, so it is not mistaken for the app. */
export const systemStyles = StyleSheet.create({
  lockScreen: { ...StyleSheet.absoluteFill, backgroundColor: '#26303F' },
  lockScreenContent: { gap: 8, padding: 12, paddingTop: 80 },
  clock: { color: '#FFFFFF', fontSize: 72, fontWeight: '300', textAlign: 'center' },
  lockScreenText: { color: '#D5DBE5', fontSize: 14, textAlign: 'center', paddingBottom: 12 },
  backdrop: {
    ...StyleSheet.absoluteFill,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
    justifyContent: 'center',
    padding: 40,
  },
  card: { backgroundColor: '#F2F2F7', borderRadius: 20, paddingHorizontal: 14, paddingTop: 12 },
  content: { flexDirection: 'row', gap: 10, paddingBottom: 12 },
  icon: { width: 38, height: 38, borderRadius: 9 },
  fill: { flex: 1 },
  title: { color: '#111111', fontSize: 15, fontWeight: '600' },
  body: { color: '#333333', fontSize: 14 },
  actions: { flexDirection: 'row', borderTopWidth: 1, borderColor: '#D8D8DE' },
  button: { flexGrow: 1, minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  buttonLabel: { color: '#0A60D8', fontSize: 15, fontWeight: '500' },
  input: { flex: 3, minWidth: 0, minHeight: 44, color: '#111111', fontSize: 15 },
});
