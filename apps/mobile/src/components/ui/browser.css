:root {
  -webkit-font-smoothing: antialiased;
  scrollbar-color: var(--color-edge) transparent;
}

:root.dark {
  color-scheme: dark;
}

@layer base {
  * {
    scrollbar-width: thin;
  }

  :focus-visible {
    outline: 2px solid var(--color-info);
    outline-offset: 2px;
  }
}

input::-webkit-calendar-picker-indicator {
  display: none;
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 16px;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
