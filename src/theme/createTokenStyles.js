import {StyleSheet} from 'react-native';

/**
 * Returns a style sheet that has, for each key of `tokens`, a style with `property` set to its value.
 * react-native-web turns these into classes once, whereas it compiles an inline style at each render.
 */
export function createTokenStyles(property, tokens) {
  return StyleSheet.create(
    Object.fromEntries(
      Object.entries(tokens).map(([key, value]) => [key, {[property]: value}]),
    ),
  );
}
