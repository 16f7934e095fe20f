@tailwind base;
@tailwind components;
@tailwind utilities;

/* Inside the control, where no card clips it, and in two tones, for any ground. */
:focus-visible {
  outline: 3px solid theme('colors.focus');
  outline-offset: -3px;
  box-shadow: inset 0 0 0 5px theme('colors.white');
}

:is(h1, h2):focus-visible {
  outline: none;
  box-shadow: none;
}
