<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Sent by Tsudoi</title>
    <style>
      body {
        margin: 16px;
        background: #eef0f4;
        color: #141b2d;
        font:
          17px/1.4 system-ui,
          sans-serif;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
        gap: 16px;
        align-items: start;
      }
      section {
        padding: 4px 12px 12px;
        border-radius: 28px;
        background: #dde1e8;
      }
      section:first-child {
        background: #141b2d;
        color: white;
      }
      h2 {
        text-align: center;
      }
      section > div:empty::after {
        content: 'Nothing yet';
        display: block;
        padding: 16px;
        text-align: center;
      }
      article {
        margin-top: 8px;
        padding: 12px 16px;
        border-radius: 18px;
        background: white;
        color: #141b2d;
        overflow-wrap: anywhere;
      }
      article > * {
        display: block;
        margin: 2px 0;
      }
      article p {
        white-space: pre-line;
      }
      small {
        color: #4b5563;
      }
      form {
        display: flex;
        gap: 8px;
        padding-top: 6px;
      }
      button {
        flex: 1;
        min-height: 48px;
        border: 0;
        border-radius: 12px;
        background: #15803d;
        color: white;
        font: inherit;
        font-weight: bold;
        cursor: pointer;
      }
      button + button {
        background: #b91c1c;
      }
      output {
        font-weight: bold;
      }
    </style>
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <h1>Sent by Tsudoi</h1>
    <p>
      Sign in to the app as the secretariat, with the code that appears here.
      Create an event, answer it on a lock screen, and watch the tally.
    </p>
    <main>
      <section>
        <h2>Lock screens</h2>
        <div id="pushes"></div>
      </section>
      <section>
        <h2>Mail</h2>
        <div id="mail"></div>
      </section>
      <section>
        <h2>SMS</h2>
        <div id="sms"></div>
      </section>
    </main>
    <template>
      <article>
        <small></small><strong></strong>
        <p></p>
        <form>
          <button value="attend">Attend</button
          ><button value="absent">Absent</button>
        </form>
        <output></output>
      </article>
    </template>
  </body>
</html>
