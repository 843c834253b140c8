<!doctype html>
<html lang="en" translate="no">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Vitrina</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="styles.css" />
        <script defer src="main.js"></script>
    </head>
    <body>
        <main id="panel" class="fill">
            <div id="layers" class="fill"></div>
            <div id="viewport">
                <section id="idle" class="fill view" data-testid="idle-screen" hidden>
                    <p id="idle-time"></p>
                    <p id="idle-date" class="secondary"></p>
                    <h1 id="idle-name"></h1>
                    <p class="brand"><i class="brand-mark"></i><span>Vitrina</span></p>
                </section>
                <section id="pairing" class="fill view" data-testid="pairing-screen" hidden>
                    <h1 id="pairing-title"></h1>
                    <p id="pairing-code"></p>
                    <p id="pairing-message" class="secondary" role="status"></p>
                    <p class="brand"><i class="brand-mark"></i><span>Vitrina</span></p>
                </section>
                <aside id="recovery" hidden>
                    <p id="recovery-title" class="secondary"></p>
                    <p id="recovery-code"></p>
                </aside>
                <section id="identify" class="fill view" data-testid="identify-screen" hidden>
                    <i class="brand-mark"></i>
                    <h1 id="identify-name"></h1>
                </section>
            </div>
            <div id="edge-marks" class="fill" hidden></div>
            <div id="calibration-outline" class="fill" data-testid="calibration-outline" hidden></div>
        </main>
        <div id="calibration" data-testid="calibration-screen" hidden></div>
    </body>
</html>
