import { StyleSheet, type TextStyle } from 'react-native';

const styles = new Map<string, TextStyle>();

/** One shared object for each distinct style, which costs far less to apply and to compare than an inline one. */
export function registered(style: TextStyle): TextStyle {
  const key = JSON.stringify(style);
  if (!styles.has(key)) styles.set(key, StyleSheet.create({ style }).style);
  return styles.get(key)!;
}
