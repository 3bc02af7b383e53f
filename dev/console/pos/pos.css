main {
  max-width: 1120px;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
li {
  padding: 12px 0;
}
li + li {
  border-top: 1px solid var(--separator);
}
img {
  width: 56px;
  height: 56px;
  border-radius: 6px;
  object-fit: contain;
  background: #fff;
}
label:not(.item) {
  font-size: 13px;
}
label :is(input, select) {
  width: 100%;
  font-size: 16px;
}
label input[type='checkbox'] {
  flex: none;
  width: 22px;
  min-height: 22px;
  margin: 0;
  accent-color: var(--accent);
}
button {
  min-width: 44px;
}
button:is(:active, :disabled) {
  opacity: 0.5;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  column-gap: 16px;
}
@media (width > 860px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 340px;
  }
}
.item,
.stepper {
  display: flex;
  align-items: center;
  gap: 12px;
}
.grow {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
.row > .grow {
  flex-basis: 160px;
}
.line .row {
  margin-top: 8px;
}
.price {
  width: 120px;
}
.action {
  padding: 0 8px;
  line-height: 44px;
}
.payment {
  display: grid;
  gap: 12px;
}
.notice {
  padding: 12px;
  border: 1px solid;
  border-radius: 8px;
}
.receipt {
  max-width: 560px;
}
dl {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: baseline;
  gap: 4px;
  margin: 0 0 16px;
  padding-top: 12px;
  border-top: 1px dashed var(--separator);
}
dt {
  white-space: nowrap;
}
dd {
  text-align: right;
}
