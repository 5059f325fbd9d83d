<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF6EC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1B1C16" media="(prefers-color-scheme: dark)" />
    <meta
      name="description"
      content="Two twenty-second check-ins a day show whether strain is outpacing recovery."
    />
    <title>Burnout Score Tracker</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <noscript>Burnout Score Tracker needs JavaScript: your score is worked out on your device.</noscript>
    <div id="root">
      <!-- page.css hides this, so it shows only when the app's files are not where it looks for them. -->
      <div id="not-loaded">
        <h1>The app could not load</h1>
        <p>Reload the page to try again.</p>
        <p>
          If you run this server: the app needs an origin of its own, such as https://checkin.example.com, and
          not a path such as /checkin/. Any other page on its origin could read people's keys.
        </p>
      </div>
    </div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
