<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Phrasetrail development inbox</title>
    <style>
      body {
        max-width: 40rem;
        margin: 2rem auto;
        padding: 0 1rem;
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      article {
        padding: 1rem 0;
        border-top: 1px solid GrayText;
        overflow-wrap: anywhere;
      }
      h2 {
        margin: 0;
        font-size: 1.125rem;
      }
      p {
        white-space: pre-wrap;
      }
      main:empty::before {
        content: 'No mail yet. Request a sign-in code in the app, with any address.';
      }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    <main></main>
    <template>
      <article>
        <h2></h2>
        <address></address>
        <p></p>
      </article>
    </template>
    <script type="module">
      const POLL_INTERVAL_MS = 1000;
      const list = document.querySelector('main');
      const template = document.querySelector('template');

      function renderMessage({to, subject, text}) {
        const item = template.content.cloneNode(true);
        item.querySelector('h2').textContent = subject;
        item.querySelector('address').textContent = `To: ${to}`;
        item.querySelector('p').textContent = text.trim();
        return item;
      }

      async function refreshList() {
        const response = await fetch('/messages');
        const messages = await response.json();
        // Rendering again would clear the selection of someone who is copying a code.
        if (messages.length !== list.childElementCount) {
          list.replaceChildren(...messages.map(renderMessage));
        }
      }

      refreshList();
      setInterval(refreshList, POLL_INTERVAL_MS);
    </script>
  </body>
</html>
