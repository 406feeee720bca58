<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#faf4e8" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#1b1513" />
    <link rel="icon" href="/favicon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <title>Mon Boucher</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#faf4e8, #1b1513);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid light-dark(#211a17, #f5ede0);
        outline-offset: 2px;
        /* The second ring shows on a shop's painted sign, where the first may not. */
        box-shadow: 0 0 0 2px light-dark(#faf4e8, #1b1513);
      }
      h1:focus-visible {
        outline: none;
        box-shadow: none;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline-width: 2px;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Activez JavaScript pour commander. Turn on JavaScript to order.</noscript>
    <div id="root"></div>
  </body>
</html>
