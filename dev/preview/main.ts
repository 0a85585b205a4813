const MAX_PHONE_WIDTH = 500;

/** In an iframe, window dimensions, modals and sheets all see the phone's size. */
function showPhoneFrame() {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Phone';
  frame.src = location.href;
  document.body.className = 'desktop';
  document.body.replaceChildren(frame);
}

if (Math.min(window.innerWidth, window.innerHeight) > MAX_PHONE_WIDTH) {
  showPhoneFrame();
} else {
  void import('./startApp').then(({startApp}) => startApp());
}
