<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Koban</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/fonts/Inter-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        text-rendering: geometricPrecision;
        -webkit-font-smoothing: antialiased;
      }
      body {
        background: #dfe2e7;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: auto;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* As in Yoga, which does not shrink a view unless asked to. */
      svg {
        flex-shrink: 0;
      }
      /* react-native-safe-area-context measures this element, so the app gets a phone's insets. */
      body > div[style*='safe-area-inset'] {
        padding: 47px 0 24px !important;
      }
      @media (max-height: 700px) {
        body > div[style*='safe-area-inset'] {
          padding: 20px 0 0 !important;
        }
      }
      #notifications {
        position: fixed;
        z-index: 10000;
        inset: 8px 8px auto;
        display: grid;
        gap: 8px;
        max-width: 414px;
        margin: auto;
      }
      #notifications button {
        padding: 12px 16px;
        border: 0;
        border-radius: 18px;
        background: #303237;
        color: #fff;
        font: 14px/20px Inter-Regular;
        text-align: left;
      }
      #notifications strong {
        display: block;
        font: 14px/20px Inter-SemiBold;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="notifications"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&minify=false"></script>
  </body>
</html>
