/** The URL fragment stands in for a link: `/#documents` opens `larkway://documents`. */
export const links = {
  subscribe(onLink) {
    function consumeFragment() {
      const { hash, pathname, search } = window.location;
      if (!hash) return;
      window.history.replaceState(null, '', pathname + search);
      onLink(`larkway://${hash.slice(1)}`);
    }
    window.addEventListener('hashchange', consumeFragment);
    consumeFragment();
    return () => window.removeEventListener('hashchange', consumeFragment);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
