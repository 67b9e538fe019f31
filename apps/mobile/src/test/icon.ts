// Stands for every icon, each of which is a module of its own.
export { View as default } from 'react-native';
