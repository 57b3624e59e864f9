// What iOS presents over the app, as UIKit and React Native's RCTModalHostViewComponentView treat it. A request that
// comes while another is under way is ignored, and never repeated.
const { createContext, createElement, useContext, useLayoutEffect, useState } = require('react');
const { device } = require('./device');

const FRAME_MS = 16;
const SLIDE_MS = 400;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const never = () => new Promise(() => {});

async function change(presented, ms) {
  const underWay = {};
  Object.assign(device, { presented, underWay });
  await pause(ms);
  if (device.underWay === underWay) device.underWay = undefined;
}

function present(view, over) {
  if (device.underWay || device.presented.at(-1) !== over) return never();
  return change([...device.presented, view], FRAME_MS);
}

function dismiss(view, ms) {
  const index = device.presented.indexOf(view);
  if (device.underWay || index < 0) return;
  // One that has presented another dismisses that one instead of itself.
  const isTop = view === device.presented.at(-1);
  void change(device.presented.slice(0, isTop ? index : index + 1), ms);
}

const Presenter = createContext(undefined);

function Modal({ children, ...props }) {
  const over = useContext(Presenter);
  const [view] = useState({ label: props['aria-label'] });
  const [isSeen, setSeen] = useState(false);
  useLayoutEffect(() => {
    void present(view, over).then(() => setSeen(true));
    return () => dismiss(view, FRAME_MS);
  }, [view, over]);
  return isSeen && createElement('Modal', props, createElement(Presenter, { value: view }, children));
}

/** A picker, share sheet or the like, which the person uses at once. It answers as it starts to slide away. */
async function showSystemSheet(label) {
  if (require('react-native').Platform.OS !== 'ios') return;
  const view = { label };
  await present(view, device.presented.at(-1));
  await pause(FRAME_MS);
  if (!device.presented.includes(view)) await never();
  dismiss(view, SLIDE_MS);
}

/** As `client/modules/stray-modals` does. */
async function dismissAbove(kept) {
  if (!device.underWay && device.presented.length > kept)
    void change(device.presented.slice(0, kept), FRAME_MS);
}

module.exports = { Modal, dismissAbove, showSystemSheet };
