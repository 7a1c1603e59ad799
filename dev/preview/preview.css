/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

/* The image capture finds a font's baseline with an inline image, which Tailwind makes a block. */
span + img {
  display: inline;
}
