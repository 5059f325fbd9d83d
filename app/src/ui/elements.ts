// A view and a text for the parts that screens repeat. A browser has lighter twins of them.
export { View as Box, Text as Letters } from 'react-native';
