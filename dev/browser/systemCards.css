.system-cards {
  display: grid;
  gap: 8px;
  font:
    14px/1.35 system-ui,
    'Noto Sans',
    sans-serif;
}

.system-cards article {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 20px;
  background: #12171a;
  color: #ece7db;

  & b {
    font-size: 24px;
  }
  & small {
    display: block;
    color: #a9b3b9;
  }
  & progress {
    width: 100%;
    accent-color: #e4572e;
  }
  & .columns {
    display: grid;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    gap: 8px;
  }

  & button {
    padding: 10px;
    border: 0;
    border-radius: 12px;
    background: #38444b;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  & .summary {
    display: grid;
    padding: 0;
    background: none;
    text-align: left;
    white-space: normal;
  }
}
