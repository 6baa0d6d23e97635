/* Clear of the header's back button. */
.notification-tray {
  position: fixed;
  top: 4px;
  right: 8px;
  left: 56px;
  z-index: 10000;
  display: flex;
  max-width: 420px;
  margin-left: auto;
  border-radius: 16px;
  background: #22363a;
  box-shadow: 0 4px 16px rgba(0, 0, 0, 0.4);
}
.notification-tray button {
  min-width: 48px;
  border: 0;
  background: none;
  color: #fff;
  font: 22px 'Figtree-Regular';
  cursor: pointer;
}
.notification-tray .notification-content {
  display: grid;
  flex: 1;
  padding: 8px 0 8px 14px;
  font-size: 13px;
  text-align: left;
  overflow-wrap: anywhere;
}
.notification-tray strong {
  font: 14px 'Figtree-SemiBold';
}
