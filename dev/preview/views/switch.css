/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}
