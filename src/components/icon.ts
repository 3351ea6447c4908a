import type Heart from 'lucide-react-native/icons/heart';

export type Icon = typeof Heart;
