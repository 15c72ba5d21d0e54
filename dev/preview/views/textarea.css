/* On a phone, a multi-line input starts with one line and grows with its text. */
textarea {
  field-sizing: content;
}
