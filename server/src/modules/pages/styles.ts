/** The app's design tokens as CSS. The pages load no script, font or other external resource. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #f8fafc; --surface: #fff; --border: #e2e8f0; --control-border: #8391a7;
  --text: #0f172a; --text-secondary: #475569; --header: #4b3a34; --link: #9a4a12;
  --primary: #4b3a34; --on-primary: #fff; --danger-fill: #fef2f2; --danger-text: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #171210; --surface: #241d1a; --border: #3b302b; --control-border: #8c7b71;
    --text: #f8f1ea; --text-secondary: #d6c8bd; --header: #382a24; --link: #f7b985;
    --primary: #f4a261; --on-primary: #2a1b14; --danger-fill: #3d1d1b; --danger-text: #fca5a5;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 500 1rem/1.5 Montserrat, 'Avenir Next', system-ui, sans-serif;
}
header { background: var(--header); color: #fff; border-radius: 0 0 24px 24px; }
header > div, main, footer { max-width: 42rem; margin: 0 auto; padding: 16px; }
header > div { display: flex; align-items: center; gap: 8px; font-size: 1.375rem; font-weight: 800; }
h1 { margin: 16px 0 4px; font-size: 1.75rem; line-height: 1.15; font-weight: 800; }
h2 { margin: 28px 0 4px; font-size: 1.125rem; font-weight: 800; }
p, li { color: var(--text-secondary); }
p { margin: 8px 0; }
ul { margin: 8px 0; padding-left: 20px; }
li + li { margin-top: 6px; }
strong { color: var(--text); }
a { color: var(--link); font-weight: 700; }
img { display: block; width: 100%; height: auto; border-radius: 20px; background: var(--border); }
.description { margin-bottom: 16px; white-space: pre-wrap; }
.photos { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
.photos img { aspect-ratio: 1; object-fit: cover; border-radius: 16px; }
.button {
  display: block; width: 100%; margin: 16px 0; padding: 14px; border: 0; border-radius: 16px;
  background: var(--primary); color: var(--on-primary); cursor: pointer;
  font: inherit; font-weight: 700; text-align: center; text-decoration: none;
}
.button:active { transform: scale(0.97); }
.button.danger { margin-bottom: 0; background: #dc2626; color: #fff; }
form {
  margin-top: 20px; padding: 4px 16px 16px; border: 1px solid var(--border); border-radius: 16px;
  background: var(--surface);
}
label { display: block; margin-top: 12px; font-size: 0.875rem; font-weight: 700; }
label.checkbox { display: flex; align-items: center; gap: 10px; min-height: 44px; font-weight: 500; }
input:not([type='checkbox']) {
  width: 100%; height: 48px; margin-top: 4px; padding: 0 14px; border-radius: 13px;
  border: 1px solid var(--control-border); background: none; color: inherit;
  font: inherit; font-size: 1rem; font-weight: 500;
}
input[type='checkbox'] { flex: none; width: 22px; height: 22px; margin: 0; accent-color: var(--primary); }
[role='alert'] { margin-top: 12px; padding: 12px; border-radius: 14px; background: var(--danger-fill); color: var(--danger-text); }
footer { font-size: 0.8125rem; }
footer nav { display: flex; flex-wrap: wrap; gap: 0 20px; border-top: 1px solid var(--border); }
footer a { padding: 13px 0; }
`;
