/** The app's look, with no font or picture to fetch. */
export const pageStyle = `
:root {
  color-scheme: light dark;
  --fill: #635bff; --brand: #5b52ff; --wash: #f3eeff; --canvas: #fff; --card: #fff;
  --border: #e8eaf5; --text: #111827; --secondary: #5f6977; --shadow: #635bff14;
  --amber: #9f6607; --cyan: #047c91; --violet: #7e4af5; --blue: #1066f4; --green: #0b815a;
  --red: #dd1313; --grey: #686f7d;
}
@media (prefers-color-scheme: dark) {
  :root {
    --fill: #6c5dff; --brand: #9a90ff; --wash: #26204a; --canvas: #0b0b12; --card: #141625;
    --border: #262b40; --text: #f2f3f8; --secondary: #a7adc6; --shadow: transparent;
    --amber: #f59e0b; --cyan: #06b6d4; --violet: #a580f8; --blue: #5794f7; --green: #10b981;
    --red: #ef4848; --grey: #9298a4;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: linear-gradient(var(--wash), var(--canvas) 220px) no-repeat var(--canvas);
  color: var(--text);
  font: 15px/1.35 Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}
main { max-width: 440px; margin: auto; padding: 28px 16px 24px; }
header { margin-bottom: 20px; text-align: center; }
h1 { margin: 6px 0 4px; font-size: 26px; font-weight: 800; letter-spacing: -0.02em; }
small, header p { color: var(--secondary); font-size: 13px; }
.caption {
  color: var(--brand); font-size: 11px; font-weight: 700; letter-spacing: 0.1em;
  text-transform: uppercase;
}
button, input { font: inherit; color: inherit; }
button { cursor: pointer; }
:focus-visible { outline: 2px solid var(--fill); outline-offset: -2px; }
.accounts {
  overflow: hidden; border: 1px solid var(--border); border-radius: 16px;
  background: var(--card); box-shadow: 0 8px 24px var(--shadow);
}
.account {
  display: flex; align-items: center; gap: 12px; width: 100%; padding: 12px 16px;
  border: 0; background: none; text-align: left;
}
.account + .account { border-top: 1px solid var(--border); }
.account:hover, .account:active { background: var(--wash); }
.account::after {
  content: ''; flex: none; width: 8px; height: 8px; rotate: 45deg;
  border: solid var(--secondary); border-width: 2px 2px 0 0;
}
.initials {
  display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 12px;
  background: color-mix(in srgb, currentColor 8%, var(--card)); font-weight: 800;
}
.who { display: grid; flex: 1; min-width: 0; overflow-wrap: anywhere; }
label { display: block; margin: 20px 0 6px; font-size: 13px; font-weight: 600; }
.other { display: flex; gap: 8px; margin-bottom: 6px; }
.other input, .other button { min-height: 52px; padding: 0 16px; border-radius: 12px; }
.other input {
  flex: 1; min-width: 0; border: 1px solid var(--border); background: var(--card); font-size: 16px;
}
.other button {
  border: 0; background: linear-gradient(#6d5dff, #5b4cf0); color: #fff; font-weight: 700;
}
.other button:active { opacity: 0.85; }
.cancel {
  display: block; min-height: 44px; margin: 12px auto 0; padding: 0 24px; border: 0;
  background: none; color: var(--brand); font-weight: 600;
}
[role='alert'] { color: var(--red); }
`;
