const element = (tag: string, textContent: string, style: string) => {
  const created = Object.assign(document.createElement(tag), { textContent });
  created.style.cssText = style;
  return created;
};

/** Stands in for something that a phone's system would show over the app. */
export const showBanner = (name: string, text: string, actions: Record<string, () => void> = {}) => {
  const banner = element(
    'div',
    '',
    'position:fixed;inset:8px 8px auto;z-index:99999;padding:14px 16px 4px;border-radius:20px;background:#f2f2f7;color:#111;font:15px system-ui'
  );
  banner.role = 'alertdialog';
  banner.ariaLabel = name;
  banner.append(element('p', text, ''));

  for (const [label, act] of Object.entries({ ...actions, Dismiss: () => {} })) {
    const button = element('button', label, 'padding:12px 20px 12px 0;color:#0a55c4;font-weight:600');
    button.onclick = () => {
      banner.remove();
      act();
    };
    banner.append(button);
  }
  document.body.append(banner);
};
