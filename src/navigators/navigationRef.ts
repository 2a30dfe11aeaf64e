import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** For navigation from outside the component tree, such as a notification tap. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
