/*
 * In a browser the stack hides a covered screen with `display: none`. A list there would measure its rows as
 * 0 points high and render all of them. Expo ignores this file on a phone.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
