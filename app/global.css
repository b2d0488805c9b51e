@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@theme {
  --font-normal: 'Figtree_400Regular';
  --font-medium: 'Figtree_500Medium';
  --font-semibold: 'Figtree_600SemiBold';
  --font-bold: 'Figtree_700Bold';

  /* In pixels, so that larger text doesn't enlarge gaps and corners with it. */
  --spacing: 4px;
  --radius: 8px;
  --field-radius: 16px;
  --field-border-width: 1px;

  /* The warning ink is too dark to give a clean fill or tint. */
  --color-warning-fill: #f0a828;
  --color-warning-soft: #f0a8282e;

  --text-2xs: 0.6875rem;
  --text-2xs--line-height: calc(0.875 / 0.6875);
}

@layer theme {
  :root {
    @variant light {
      --background: #f4f5f4;
      --foreground: #141a18;
      --muted: #565f5b;
      --surface: #ffffff;
      --surface-secondary: #eef0ef;
      --surface-tertiary: #dfe3e1;
      --overlay: #ffffff;
      --backdrop: #00000066;
      --default: #e7eae8;
      --default-foreground: #141a18;
      --segment: #ffffff;
      --accent: #0b7261;
      --accent-foreground: #ffffff;
      --warning: #805000;
      --danger: #b3261e;
      --danger-foreground: #ffffff;
      --border: #e2e6e4;
      --separator: #8a938f;
      --field-background: #ffffff;
      --field-border: #c3cac7;
      --phase-menstrual: #d6455d;
      --phase-follicular: #17907c;
      --phase-ovulation: #3b82d6;
      --phase-luteal: #8468cf;
      --surface-shadow: 0 1px 2px 0 rgba(16, 35, 31, 0.06);
    }

    @variant dark {
      --background: #060807;
      --foreground: #f5f8f7;
      --muted: #a3aca8;
      --surface: #161918;
      --surface-secondary: #222625;
      --surface-tertiary: #313635;
      --overlay: #161918;
      --backdrop: #000000b3;
      --default: #272b2a;
      --default-foreground: #f5f8f7;
      --segment: #434947;
      --accent: #5fd0b7;
      --accent-foreground: #10231f;
      --warning: #f0b858;
      --danger: #ff9188;
      --danger-foreground: #2b0b08;
      --border: #2a2f2d;
      --separator: #6b7470;
      --field-background: #222625;
      --field-border: #3b413f;
      --phase-menstrual: #ff8f9e;
      --phase-follicular: #5fd0b7;
      --phase-ovulation: #7db8f7;
      --phase-luteal: #b7a2f2;
      --surface-shadow: 0 0 0 0 rgba(0, 0, 0, 0);
    }
  }
}
