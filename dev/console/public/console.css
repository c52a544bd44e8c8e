body {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 32px;
  padding: 20px 32px;
}

#preview {
  box-sizing: content-box;
  width: 390px;
  height: clamp(568px, 100vh - 56px, 844px);
  border: 8px solid #303237;
  border-radius: 44px;
  background: var(--background);
}
@media (min-width: 880px) {
  #preview {
    position: sticky;
    top: 20px;
  }
}

main {
  display: grid;
  flex: 1 1 360px;
  gap: 16px;
  max-width: 960px;
}
header {
  flex-wrap: wrap;
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  gap: 12px;
}

button,
input,
select {
  border: 0;
  color: inherit;
  font: inherit;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 1px;
}

input,
select {
  height: 40px;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--surface);
}
input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}
select {
  flex: none;
  border-right: 8px solid transparent;
}

button {
  flex: none;
  height: 40px;
  padding: 0 16px;
  border-radius: 20px;
  background: var(--surface-strong);
  font-weight: 600;
  cursor: pointer;
  transition: opacity 150ms;
}
button:hover,
a:hover {
  opacity: 0.75;
}
button:disabled {
  opacity: 0.3;
}
button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
button.chip {
  flex: 1;
  height: 32px;
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: none;
  font-size: 13px;
}
.link {
  flex: none;
  height: auto;
  padding: 0;
  background: none;
  color: var(--accent-text);
  font-size: 13px;
  font-weight: 600;
}

.item {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--surface);
}
.figure {
  font-size: 22px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  line-height: 28px;
}
#payment-qr {
  flex: none;
  width: 104px;
  margin-right: 8px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

[data-empty-text]:empty::before {
  content: attr(data-empty-text);
  color: var(--text-secondary);
  font-size: 13px;
}

#toast {
  max-width: 560px;
  position: fixed;
  right: 32px;
  bottom: 24px;
  padding: 12px 20px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}
#toast.error {
  background: var(--negative);
}
#toast:empty {
  display: none;
}
