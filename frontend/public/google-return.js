// Google's answer is in the fragment, which no server sees. It goes on only at a tap: Android's
// browsers open an app no other way, and no app can fetch a token through this page unseen.
document.querySelector("a").href += location.hash;
history.replaceState(null, "", location.pathname);
