import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RouteParameters } from './routes';

export const useAppNavigation = useNavigation<NativeStackNavigationProp<RouteParameters>>;
