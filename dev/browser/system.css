/* Stand-ins for the interface that a phone's system draws. */

.system-alert,
.system-banner {
  box-sizing: border-box;
  display: grid;
  border: 0;
  color: CanvasText;
  background-color: light-dark(#f4f4f6, #2c2c2e);
  box-shadow: 0 8px 32px rgb(0 0 0 / 25%);
  font:
    15px/20px system-ui,
    sans-serif;
  text-align: left;
}

.system-alert {
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  width: 288px;
  padding: 22px 16px 16px;
  border-radius: 30px;

  &::backdrop {
    background: rgb(0 0 0 / 35%);
  }

  strong,
  span {
    grid-column: span 2;
    padding: 0 8px;
  }

  strong {
    font-size: 17px;
    line-height: 22px;
  }

  button {
    height: 46px;
    margin-top: 10px;
    border: 0;
    border-radius: 23px;
    background: rgb(120 120 128 / 20%);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }

  button:last-child {
    color: white;
    background: #0a66d6;
  }
}

.system-banner {
  position: fixed;
  z-index: 10000;
  top: calc(env(safe-area-inset-top) + 8px);
  left: 8px;
  width: calc(100% - 16px);
  padding: 14px 16px 14px 64px;
  border-radius: 22px;
  cursor: pointer;

  &::before {
    content: '';
    position: absolute;
    top: calc(50% - 19px);
    left: 14px;
    width: 38px;
    height: 38px;
    border-radius: 9px;
    background: url('../../android/app/src/main/ic_launcher-playstore.png')
      center / cover;
  }
}

.system-time-wheel {
  --row-height: 44px;

  position: relative;
  display: flex;
  justify-content: center;
  width: 100%;
  height: calc(5 * var(--row-height));
  color: light-dark(#5f6368, #a8adb3);
  font:
    22px / var(--row-height) system-ui,
    sans-serif;
  mask-image: linear-gradient(transparent, black 40% 60%, transparent);

  &::before {
    content: '';
    position: absolute;
    inset: calc(2 * var(--row-height)) 0;
    border-radius: 12px;
    background: rgb(120 120 128 / 14%);
    pointer-events: none;
  }

  [role='listbox'] {
    width: 72px;
    padding: calc(2 * var(--row-height)) 0;
    overflow-y: scroll;
    scroll-snap-type: y mandatory;
  }

  [role='option'] {
    text-align: center;
    scroll-snap-align: center;
    cursor: pointer;
    user-select: none;
  }

  [aria-selected='true'] {
    color: CanvasText;
  }
}
