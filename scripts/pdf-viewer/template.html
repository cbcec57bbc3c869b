<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <!-- PDF.js decodes JPEG 2000 images with WebAssembly. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src blob: data:; font-src data:"
    />
    <title>Instructions</title>
    <style>
      body {
        margin: 0;
        padding: 12px 12px 48px;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 12px;
        border-radius: 8px;
        background: white;
      }
    </style>
  </head>
  <body>
    <!-- script -->
  </body>
</html>
