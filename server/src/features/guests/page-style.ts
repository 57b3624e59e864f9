import { statusColors } from '@crew/core/colors';
import { DAY_SHEET_STYLE } from '@crew/core/details/sheet-style';
import type { Html } from '@crew/core/html';

// From 1200 px the page is taken to be on a wall, and grows with the screen.
const ON_SCREEN = `
main{max-width:48rem;padding-top:.75rem}
p{margin:0;white-space:pre-line}
header,.zone,#stamp{color:var(--strong);text-align:center;white-space:normal}
h1{margin:0}
.date{font-size:1.125rem;font-weight:700}
.zone,#stamp{margin-bottom:.75rem;font-size:.8125rem}
.offline #stamp{position:sticky;top:.5rem;padding:.75rem;border:1px solid;border-radius:.75rem;background:var(--warningTint);color:var(--warning);font-size:1rem}
#offline{display:block;color:inherit}
.offline .running{display:none}
mark,.status,.Now,.Next{display:inline-block;padding:.125rem .625rem;border-radius:1.25rem;background:var(--accent);color:var(--onAccent);font-size:.75rem;font-weight:700}
.status,.Now,.Next{background:${statusColors.grey};color:var(--onAction);text-transform:uppercase}
.cancelled{background:${statusColors.red}}
.Now{background:${statusColors.blue}}
.running{display:grid;grid-template-columns:repeat(auto-fit,minmax(17rem,1fr));column-gap:.75rem}
.running .card{border-left:5px solid var(--action)}
.running p{display:grid;grid-template-columns:3.75rem 1fr;align-items:center;column-gap:.75rem}
.running p+p{margin-top:.75rem}
.running b{font-size:1.375rem;line-height:1.2}
.running p>:first-child{padding-inline:0;text-align:center}
.running p>:last-child{grid-column:2}
.row{display:grid;grid-template-columns:6.25rem 1fr;column-gap:.5rem;padding:.625rem 0;border-top:1px solid var(--line);align-items:baseline}
.time{color:var(--strong);font-size:1.125rem;font-weight:700;font-variant-numeric:tabular-nums}
.aside{grid-column:2}
.details,.plots{display:grid;grid-template-columns:repeat(auto-fit,minmax(15rem,1fr));gap:1rem}
.details h2{margin-bottom:.125rem}
img{display:block;width:100%;max-width:32rem;height:auto;margin:auto}
.links a{display:flex;align-items:center;gap:.5rem;min-height:3rem;padding:.25rem 0;border-top:1px solid var(--line);text-decoration:none}
.links b{flex:none;width:6.25rem}
.links span{flex:none;margin-left:auto;color:var(--muted);font-size:.875rem}
[aria-current]{background:var(--actionTint)}
.steps,.actions{display:flex;flex-wrap:wrap;justify-content:center;gap:.5rem;margin-bottom:.75rem}
.actions a{text-align:center}
.steps a{padding:0 .75rem}
.actions p{width:100%;text-align:center;white-space:normal}
@media (min-width:700px){
.row{grid-template-columns:7.5rem 1fr auto}
.aside{grid-column:3;max-width:16rem;text-align:right}
}
@media (min-width:1200px){
:root{font-size:1.25vw}
main{max-width:64rem}
.running b{font-size:2.25rem}
.running p>:last-child{font-size:1.375rem}
}`;

const ON_PAPER = `${DAY_SHEET_STYLE.markup}
body{min-height:0;background:none}
main{display:flex;flex-direction:column;max-width:none;padding:0;zoom:var(--zoom,1)}
h1,h2,b,mark{color:inherit}
.card{margin:0;padding:0;border-radius:0;background:none;box-shadow:none}
.quiet{font-size:inherit}
.running,nav,.actions,.links{display:none}
mark{padding:0 .3em;border:.5pt solid;background:none;white-space:nowrap}
.zone,#stamp{margin-top:.4em;font-size:8pt}
#stamp{order:1;margin-top:1.5em;padding-top:.4em;border-top:1pt solid;white-space:normal}
.plots{display:grid;grid-template-columns:repeat(3,1fr);column-gap:2em;break-inside:avoid}
img{width:100%;height:auto}`;

export const GUEST_STYLE: Html = {
  markup: `<style id="screen" media="screen">${ON_SCREEN}</style><style id="paper" media="print">${ON_PAPER}</style>`,
};
