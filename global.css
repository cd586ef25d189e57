@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser, view-shot finds the text baseline with an image that must stay inline. */
body > div > img {
  display: inline;
}
