<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/180.png" />
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; background: #EEF0F4; }
      #root { display: flex; }
      /* The app draws over these. */
      #mark, #wait, noscript { position: fixed; z-index: -1; }
      #mark { inset: 0; margin: auto; width: 160px; border-radius: 36px; background: #141B2D; }
      #wait, noscript { inset: calc(50% + 96px) 16px auto; text-align: center; font: 17px/1.5 system-ui; color: #4B5563; background: inherit; }
      #wait::before { content: "読み込み中\a Loading"; white-space: pre; }
    </style>
  </head>
  <body>
    <svg id="mark" viewBox="-400 -400 800 800" aria-hidden="true">
      <circle r="150" fill="#F5B83D"/>
      <path d="M-66 4-20 50 68-46" fill="none" stroke="#141B2D" stroke-width="38" stroke-linecap="round" stroke-linejoin="round"/>
      <circle r="240" fill="none" stroke="#FFFFFF" stroke-width="100" stroke-linecap="round" pathLength="8" stroke-dasharray="0 1"/>
    </svg>
    <div id="wait" lang="ja" aria-hidden="true"></div>
    <noscript>
      <p lang="ja">Tsudoiを使うには、JavaScriptを有効にしてください。</p>
      <p>Turn on JavaScript to use Tsudoi.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
