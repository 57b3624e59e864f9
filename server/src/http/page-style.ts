import { darkColors, lightColors, type Colors } from '@crew/core/colors';
import type { Html } from '@crew/core/html';

const variables = (colors: Colors): string =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

/** Each of the theme's colours as a variable, such as `--muted`. Paper is always light. */
export const THEME_VARIABLES: Html = {
  markup: `
:root{color-scheme:light dark;${variables(lightColors)}}
@media screen and (prefers-color-scheme:dark){:root{${variables(darkColors)}}}`,
};

/** The app's look. */
export const PAGE_STYLE: Html = {
  markup: `${THEME_VARIABLES.markup}
*{box-sizing:border-box}
[hidden]{display:none!important}
body{margin:0;min-height:100vh;color:var(--text);background:linear-gradient(var(--gradientTop),var(--gradientBottom));font:1rem/1.35 system-ui,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere}
main{max-width:40rem;margin:auto;padding:1.25rem .75rem}
h1,h2,h3,b{color:var(--strong)}
h1{margin:0 0 .5rem;font-size:1.5rem;line-height:1.2}
h2{margin:0 0 .5rem;font-size:.75rem;letter-spacing:.06em;text-transform:uppercase;color:var(--muted)}
p{margin:0 0 .5rem}
a{color:var(--actionText)}
.card{margin-bottom:.75rem;padding:1rem;border-radius:1rem;background:var(--card);box-shadow:0 2px 8px var(--shadow)}
.quiet{color:var(--muted);font-size:.875rem}
button,.button{display:inline-flex;align-items:center;justify-content:center;min-height:3rem;padding:0 1.25rem;border:1px solid var(--action);border-radius:.75rem;background:var(--action);color:var(--onAction);font:inherit;font-weight:700;text-decoration:none;cursor:pointer}
.secondary{border-color:var(--controlLine);background:var(--surface);color:var(--strong)}
button:active,.button:active{opacity:.7}
`,
};
