@import 'tailwindcss';
@import 'uniwind';

@theme {
  --spacing: 4px;
  --breakpoint-wide: 900px;
  --animate-rise: rise 160ms ease-out;

  --radius-field: 12px;
  --radius-button: 14px;
  --radius-panel: 16px;

  /* Phones load each weight of Inter as a family of its own, so `font-bold` names a family here. */
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  --text-xs: 0.75rem;
  --text-xs--line-height: 1rem;
  --text-sm: 0.8125rem;
  --text-sm--line-height: 1.125rem;
  --text-base: 0.9375rem;
  --text-base--line-height: 1.25rem;
  --text-lg: 1rem;
  --text-lg--line-height: 1.375rem;
  --text-xl: 1.25rem;
  --text-xl--line-height: 1.625rem;
  --text-2xl: 1.625rem;
  --text-2xl--line-height: 2rem;
  --text-4xl: 2.125rem;
  --text-4xl--line-height: 2.625rem;
}

@layer theme {
  :root {
    @variant light {
      --color-page: #fbfbfa;
      --color-panel: #f0f0ee;
      --color-ink: #111312;
      --color-muted: #5c6260;
      --color-rule: #dfe0dd;
      --color-edge: #8b918f;
      --color-accent: #0b6b57;
      --color-accent-soft: #e0f1ea;
      --color-info: #1f55b5;
      --color-info-soft: #e6edfb;
      --color-warning: #854a00;
      --color-warning-soft: #fcf0d9;
      --color-danger: #b3261e;
      --color-danger-soft: #fbe8e6;
      --color-violet: #6b3fb8;
      --color-violet-soft: #efe8fb;
    }

    @variant dark {
      --color-page: #15181a;
      --color-panel: #212629;
      --color-ink: #f4f5f4;
      --color-muted: #a6adab;
      --color-rule: #31373b;
      --color-edge: #6c7477;
      --color-accent: #62d4b2;
      --color-accent-soft: #16352d;
      --color-info: #96b9ff;
      --color-info-soft: #1d2b47;
      --color-warning: #f2bc63;
      --color-warning-soft: #3a2d14;
      --color-danger: #ff9a91;
      --color-danger-soft: #40211f;
      --color-violet: #c6a9ff;
      --color-violet-soft: #2f2447;
    }

    /* Inter has no Chinese, and a browser left to choose falls back on a serif. */
    @variant web {
      --font-normal: 'Inter_400Regular', system-ui, sans-serif;
      --font-medium: 'Inter_500Medium', system-ui, sans-serif;
      --font-semibold: 'Inter_600SemiBold', system-ui, sans-serif;
      --font-bold: 'Inter_700Bold', system-ui, sans-serif;
    }
  }
}
