<!doctype html>
<html lang="ko">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
        />
        <link rel="manifest" href="/app/manifest.webmanifest" />
        <link rel="apple-touch-icon" href="/app/icon-192.png" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                /* Korean wraps between words, not inside them. */
                word-break: keep-all;
            }
            #root {
                display: flex;
            }
            @media (prefers-color-scheme: dark) {
                body {
                    background: #0f141c;
                }
            }
        </style>
    </head>
    <body>
        <noscript
            >이 앱은 JavaScript가 필요해요. This app needs JavaScript.</noscript
        >
        <div id="root"></div>
    </body>
</html>
