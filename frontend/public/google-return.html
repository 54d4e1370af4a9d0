<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Workout Battle</title>
    <style>
      :root {
        --page: #fafafa;
        --text: #000;
        --muted: #666;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0a0a0a;
          --text: #fff;
          --muted: #a0a0a0;
        }
      }
      body {
        margin: 0;
        background: var(--page);
        color: var(--text);
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      main {
        max-width: 440px;
        margin: 0 auto;
        padding: 25vh 20px 20px;
      }
      p {
        margin-bottom: 32px;
        color: var(--muted);
        line-height: 1.4;
      }
      a {
        display: block;
        padding: 17px;
        border-radius: 14px;
        background: var(--text);
        color: var(--page);
        font-weight: 600;
        text-decoration: none;
      }
      a:active {
        opacity: 0.7;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Back to the app</h1>
      <p>
        Go on only if you just tapped “Sign in with Google” in Workout Battle.
      </p>
      <a href="workoutbattle://google">Open Workout Battle</a>
    </main>
    <script src="/google-return.js"></script>
  </body>
</html>
