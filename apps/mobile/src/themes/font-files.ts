import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_500Medium } from '@expo-google-fonts/heebo/500Medium';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontFiles = { Heebo_400Regular, Heebo_500Medium, Heebo_700Bold, ...Ionicons.font };
