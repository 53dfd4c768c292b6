<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sundry</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/preview.css" />
    <style>
      /* Registered under a name in react-native-web's system font stack. */
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 100 900;
        src: url('/static/inter.woff2');
      }
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      #panel {
        display: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
      #date-time-picker {
        padding: 14px;
        border-radius: 14px;
        font: 18px 'Segoe UI';
        color: #111114;
      }
      @media (min-width: 900px) {
        html {
          background: #d9dae0;
        }
        /* The transform makes the body the containing block of modals. */
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          margin: 16px 0 0 calc(50% - 380px);
          transform: translate(0);
        }
        #root {
          border-radius: 28px;
        }
        #panel {
          display: flex;
          flex-direction: column;
          gap: 10px;
          position: absolute;
          top: 0;
          left: 430px;
          width: 330px;
          font: 14px 'Segoe UI';
          color: #111114;
        }
        #panel h2 {
          margin-top: 14px;
          font-weight: 700;
        }
        #panel label,
        #panel > input,
        #panel p,
        #panel button {
          padding: 10px 14px;
          border-radius: 12px;
          background: white;
          text-align: left;
        }
        #panel label {
          display: flex;
          justify-content: space-between;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel"></aside>
    <script src="/dev/preview/index.bundle?platform=web&lazy=false&dev=true"></script>
  </body>
</html>
