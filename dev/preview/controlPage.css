:root {
  color-scheme: light dark;
  font:
    14px/20px system-ui,
    sans-serif;
}

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 40px;
  margin: 24px;
  background: light-dark(#eef1f5, #14181d);
}

iframe {
  flex: none;
  /* Shrinks the phone to fit a short window. */
  transform: scale(min(1, (100vh - 48px) / 860px));
  transform-origin: top;
  border: 8px solid #23272e;
  border-radius: 48px;
  background: Canvas;
}

main {
  width: 350px;
}

h1 {
  margin-bottom: 8px;
  font-size: 22px;
}

h2 {
  margin: 20px 0 8px;
  font-size: 15px;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 38px;
}

button,
select,
input[type='date'] {
  box-sizing: border-box;
  padding: 5px 10px;
  border: 1px solid light-dark(#c4c9d1, #454c57);
  border-radius: 8px;
  background: Canvas;
  font: inherit;
}

select,
input[type='date'] {
  width: 170px;
}

button {
  margin-bottom: 4px;
  cursor: pointer;
}

#reminders {
  max-height: 260px;
  overflow-y: auto;
}

#reminders:empty::after {
  content: 'None scheduled.';
}

#reminders button {
  width: 100%;
  text-align: start;
  white-space: pre-line;
}
