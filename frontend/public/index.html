<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Workout Battle</title>
    <meta
      name="description"
      content="Race your friends' lifts on a live leaderboard. Join in your browser, with nothing to install."
    />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="Workout Battle" />
    <meta
      property="og:description"
      content="Race your friends' lifts on a live leaderboard. Join in your browser, with nothing to install."
    />
    <meta
      name="theme-color"
      content="#fafafa"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#0a0a0a"
      media="(prefers-color-scheme: dark)"
    />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* A double tap does not zoom. */
      html {
        touch-action: manipulation;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fafafa;
      }
      #root {
        display: flex;
      }
      #loading {
        margin: auto;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0a0a0a;
          color: #fff;
        }
      }
      @media (prefers-reduced-motion: no-preference) {
        #loading {
          animation: breathe 0.9s ease-in-out infinite alternate;
        }
      }
      @keyframes breathe {
        to {
          opacity: 0.3;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Workout Battle needs JavaScript.</noscript>
    <div id="root">
      <!-- The logo, until the app has arrived and replaces it. -->
      <svg
        id="loading"
        role="img"
        aria-label="Loading"
        width="96"
        viewBox="0 0 100 100"
        fill="currentColor"
      >
        <rect x="2" y="46" width="96" height="8" rx="4" />
        <rect x="14" y="26" width="20" height="48" rx="5" />
        <rect x="40" y="10" width="20" height="80" rx="5" />
        <rect x="66" y="35" width="20" height="30" rx="5" />
      </svg>
    </div>
  </body>
</html>
