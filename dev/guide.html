<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Medlar user guide</title>
    <style>
      main {
        max-width: 40rem;
        margin: 0 auto;
        padding: 1rem;
        font:
          1.05rem/1.55 system-ui,
          sans-serif;
      }
      h1,
      h2 {
        color: light-dark(#2a6e39, #6bc77f);
        line-height: 1.2;
      }
      table {
        border-collapse: collapse;
      }
      th,
      td {
        padding: 0.4rem 0.8rem 0.4rem 0;
        border-bottom: 1px solid #8885;
        text-align: left;
      }
    </style>
  </head>
  <body>
    <main><!-- guide --></main>
  </body>
</html>
