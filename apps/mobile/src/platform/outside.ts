/** Hands a `tel:` or web address to the dialer or browser. Rejects on a phone that has neither. */
export { openURL as openOutside } from 'expo-linking';
