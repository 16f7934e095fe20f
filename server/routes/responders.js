import { render } from '../views/render.js';

// A handler returns data for JSON, or one of these to answer another way.

export const page =
  (template, language, facts, status = 200) =>
  res =>
    res
      .status(status)
      .type('html')
      .send(render(template, language, facts));

export const redirect = url => res => res.redirect(303, url);
