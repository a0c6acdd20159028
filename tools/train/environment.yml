channels: [conda-forge]
dependencies:
  - python=3.12
  - pytorch-cpu=2.13
  - opencv=5.0
  - numpy=2.5
  - mypy=1.20
  - ruff=0.16
