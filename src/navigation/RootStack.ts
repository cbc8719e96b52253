import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from '../shared/navigation/routes';

export const RootStack = createNativeStackNavigator<RootStackParamList>();
